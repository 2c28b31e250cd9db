import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Cat } from '../cats/cat';
import { useCats } from '../cats/CatsContext';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { closeScreen } from '../components/closeScreen';
import { EmptyState } from '../components/EmptyState';
import { FieldRow } from '../components/form/FieldRow';
import { IconButton } from '../components/IconButton';
import { Page } from '../components/Page';
import { QueryView } from '../components/QueryView';
import type { Reader } from '../database/statements';
import { useQuery } from '../database/useQuery';
import { useIsCatEditable } from '../premium/useGates';
import type { FileStorage } from '../services/fileStorage';
import { useServices } from '../services/ServicesContext';
import { SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { readReportHtml } from './reportFiles';
import { getReport, type Report } from './reportRepository';
import { useReportActions } from './useReportActions';

const TITLE = 'Vet report';
const SKELETON_HEIGHTS = [460];

/** `html` is null if its file cannot be read; the PDF may still be there to share. */
async function loadPreview(reader: Reader, files: FileStorage, reportId: string) {
  const report = await getReport(reader, reportId);
  return report && { report, html: await readReportHtml(files, reportId).catch(() => null) };
}

function PreviewPage({ cat, report, html }: { cat: Cat; report: Report; html: string | null }) {
  const { ReportPreview } = useServices();
  const colors = useColors();
  const isEditable = useIsCatEditable(cat);
  const { shareReport, printReport, confirmAndDelete } = useReportActions(cat.name);

  async function deleteAndClose() {
    if (await confirmAndDelete(report)) closeScreen();
  }

  return (
    <Page
      title={TITLE}
      layout={html === null ? 'rows' : 'fixed'}
      headerAction={
        isEditable && <IconButton icon="trash-outline" label="Delete report" onPress={deleteAndClose} />
      }
      footer={
        <FieldRow>
          <Button
            variant="secondary"
            icon="print-outline"
            label="Print"
            onPress={() => printReport(report)}
          />
          <Button icon="share-outline" label="Share" onPress={() => shareReport(report)} />
        </FieldRow>
      }
    >
      {html === null ? (
        <EmptyState
          illustration="error"
          title="The preview could not be opened"
          message={`${cat.name}’s records have not been changed. You can still try to share or print the PDF.`}
        />
      ) : (
        <View style={[styles.preview, { backgroundColor: colors.surfaceMuted }]}>
          <ReportPreview html={html} label={`Report for ${cat.name}`} />
          <AppText isCentered variant="caption" color="textMuted">
            Pinch to zoom
          </AppText>
        </View>
      )}
    </Page>
  );
}

export function ReportPreviewScreen() {
  const { reportId = '' } = useLocalSearchParams<{ reportId?: string }>();
  const { files } = useServices();
  const cats = useCats();
  const state = useQuery(
    useCallback((reader: Reader) => loadPreview(reader, files, reportId), [files, reportId]),
  );

  return (
    <QueryView
      state={state}
      blockHeights={SKELETON_HEIGHTS}
      renderFrame={(content) => <Page title={TITLE}>{content}</Page>}
    >
      {(preview) => {
        const cat = cats.find(({ id }) => id === preview?.report.catId);
        if (preview && cat) return <PreviewPage cat={cat} {...preview} />;
        return (
          <Page title={TITLE}>
            <EmptyState
              illustration="search"
              title="This report is not here"
              message="It may have been deleted."
              action={{ label: 'Go back', onPress: closeScreen }}
            />
          </Page>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1, gap: SPACING.sm, padding: SPACING.sm } });
