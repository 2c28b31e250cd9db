import type { FieldProps } from '../../components/form/fieldProps';
import type { CatDraft, CatFormOptions, CatFormValues } from './catForm';

export type FieldGroupProps = Pick<FieldProps<CatFormValues>, 'control'> & {
  values: CatFormValues;
  draft: CatDraft;
  options: CatFormOptions;
};
