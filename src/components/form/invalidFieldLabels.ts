import { createContext, useContext, useEffect, type Dispatch, type SetStateAction } from 'react';

/** Collects the labels of the fields that show an error, for the footer of their form. */
export const InvalidFieldLabelsContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);

/** Lists `label` with the enclosing form, if there is one, for as long as it is defined. */
export function useInvalidFieldLabel(label: string | undefined): void {
  const setLabels = useContext(InvalidFieldLabelsContext);
  useEffect(() => {
    if (!label || !setLabels) return;
    setLabels((labels) => [...labels, label]);
    return () => setLabels((labels) => labels.filter((otherLabel) => otherLabel !== label));
  }, [label, setLabels]);
}

/** Names the first invalid field, because it may be scrolled out of view. */
export function describeInvalidFields([firstLabel]: readonly string[], errorCount: number): string {
  if (!firstLabel) return 'Check the fields marked above.';
  return errorCount === 1
    ? `Check “${firstLabel}” above.`
    : `Check “${firstLabel}” and the other marked fields.`;
}
