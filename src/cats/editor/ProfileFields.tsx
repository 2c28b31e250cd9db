import { ChoiceField } from '../../components/form/ChoiceField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { Field } from '../../components/form/Field';
import { FieldRow } from '../../components/form/FieldRow';
import { PhotoField } from '../../components/form/PhotoField';
import { TextField } from '../../components/form/TextField';
import { toOptions } from '../../components/SegmentedControl';
import { WeightUnitControl } from '../../settings/WeightUnitControl';
import { SEXES } from '../cat';
import { Avatar } from '../CatAvatar';
import { SEX_LABELS } from '../catLabels';
import type { FieldGroupProps } from './fieldGroupProps';

const BIRTH_MODE_OPTIONS = toOptions(['age', 'date'], { age: 'Approximate age', date: 'Birth date' });
const NEUTER_OPTIONS = toOptions(['neutered', 'intact'], { neutered: 'Neutered', intact: 'Not neutered' });

export function ProfileFields({ control, values, draft, options: { today, unit, stored } }: FieldGroupProps) {
  return (
    <>
      <PhotoField
        control={control}
        name="photo"
        label="Photo (optional)"
        renderPreview={(uri) => <Avatar uri={uri} size={72} />}
      />
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ChoiceField control={control} name="sex" label="Sex" options={toOptions(SEXES, SEX_LABELS)} />
      <ChoiceField control={control} name="birthMode" label="Age" options={BIRTH_MODE_OPTIONS} />
      {values.birthMode === 'age' ? (
        <FieldRow>
          <TextField control={control} name="ageYears" label="Years" inputMode="numeric" />
          <TextField control={control} name="ageMonths" label="Months" inputMode="numeric" />
        </FieldRow>
      ) : (
        <DateTimeField control={control} name="birthDate" label="Born on" mode="date" maximumDate={today} />
      )}
      <ChoiceField
        control={control}
        name="neuterStatus"
        label="Neutered or spayed"
        options={NEUTER_OPTIONS}
      />
      {draft.neutered && (
        <DateTimeField
          control={control}
          name="neuterDate"
          label="Neutered on (optional)"
          mode="date"
          maximumDate={today}
          isClearable
        />
      )}
      {!stored && (
        <Field label="Weight unit">
          <WeightUnitControl />
        </Field>
      )}
      <FieldRow>
        <TextField
          control={control}
          name="weight"
          label="Current weight"
          unit={unit}
          inputMode="decimal"
          hint={
            stored && draft.weightKg !== stored.weightKg ? 'This is saved as today’s weigh-in.' : undefined
          }
        />
        {unit === 'lb' && (
          <TextField control={control} name="ounces" label="Ounces (optional)" inputMode="decimal" />
        )}
      </FieldRow>
    </>
  );
}
