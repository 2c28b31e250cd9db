import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type PropsWithChildren } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Cat } from '../cats/cat';
import { AppText } from '../components/AppText';
import { Illustration } from '../components/artwork/Illustration';
import { Button } from '../components/Button';
import { describeInvalidFields, InvalidFieldLabelsContext } from '../components/form/invalidFieldLabels';
import { Notice } from '../components/Notice';
import { ScreenBody } from '../components/ScreenBody';
import { TabKeyboardView } from '../components/TabKeyboardView';
import { usePreference } from '../preferences/usePreference';
import { ENTITLEMENT } from '../premium/entitlement';
import { useIsFeatureAllowed } from '../premium/useGates';
import { useToday } from '../services/useToday';
import { GUTTER, SPACING } from '../theme/tokens';
import { useIsLargeText } from '../theme/useIsLargeText';
import type { LocalDate } from '../utils/localDate';
import type { ReportInput } from './reportCommands';
import { ReportFields } from './ReportFields';
import { createReportFormSchema, DEFAULT_RANGE, getPresetPeriod, type ReportFormValues } from './reportForm';
import { useGenerateReport } from './useGenerateReport';

function Introduction({ catName }: { catName: string }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.introduction}>
      <View style={styles.introductionText}>
        <AppText role="heading" variant="heading">
          Vet report
        </AppText>
        <AppText variant="label" color="textMuted">
          {catName}’s weight, body condition, calories and plan on one page.
        </AppText>
      </View>
      {!isLargeText && <Illustration name="report" width={104} />}
    </View>
  );
}

function FreeReportStatus({ isAllowed }: { isAllowed: boolean }) {
  if (usePreference(ENTITLEMENT).premium) return null;
  return (
    <AppText isCentered variant="control" color="textMuted">
      {isAllowed ? 'Your first report is free.' : 'Your free report is used. More need Premium.'}
    </AppText>
  );
}

type Props = PropsWithChildren<{ cat: Cat; firstRecordDate: LocalDate | null }>;

/** The form for a new report with its docked button. `children` follows the fields. */
export function ReportComposer({ cat, firstRecordDate, children }: Props) {
  const today = useToday();
  const isAllowed = useIsFeatureAllowed('report');
  const limits = { birthDate: cat.birthDate, firstRecordDate: firstRecordDate ?? today, today };
  const form = useForm<ReportFormValues, unknown, ReportInput>({
    defaultValues: { range: DEFAULT_RANGE, ...getPresetPeriod(DEFAULT_RANGE, limits), note: '' },
    resolver: zodResolver(createReportFormSchema(limits)),
  });
  const errorCount = Object.keys(useFormState({ control: form.control }).errors).length;
  const [invalidLabels, setInvalidLabels] = useState<string[]>([]);
  const { requestReport, isGenerating, failureMessage } = useGenerateReport(cat, () =>
    form.resetField('note'),
  );

  const footer = (
    <>
      {failureMessage ? <Notice tone="danger">{failureMessage}</Notice> : null}
      {errorCount > 0 ? (
        <AppText isCentered variant="control" color="danger">
          {describeInvalidFields(invalidLabels, errorCount)}
        </AppText>
      ) : (
        !failureMessage && <FreeReportStatus isAllowed={isAllowed} />
      )}
      <Button
        icon={isAllowed ? 'document-text-outline' : 'lock-closed-outline'}
        label={isGenerating ? 'Generating…' : 'Generate report'}
        isBusy={isGenerating}
        onPress={() => form.handleSubmit(requestReport)()}
      />
    </>
  );

  return (
    <TabKeyboardView>
      <ScreenBody footer={footer}>
        <Introduction catName={cat.name} />
        <InvalidFieldLabelsContext value={setInvalidLabels}>
          <ReportFields form={form} limits={limits} />
        </InvalidFieldLabelsContext>
        {children}
      </ScreenBody>
    </TabKeyboardView>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: GUTTER },
  introductionText: { flex: 1, gap: SPACING.xs },
});
