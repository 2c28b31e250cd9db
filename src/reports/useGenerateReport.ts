import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Cat } from '../cats/cat';
import { useRunExclusive } from '../components/useRunExclusive';
import { useRunGated } from '../premium/useRunGated';
import { useServices } from '../services/ServicesContext';
import { getUserMessage } from '../utils/errors';
import { openReport } from './openReport';
import { generateReport, type ReportInput } from './reportCommands';

const FAILURE_MESSAGE = 'The report could not be made. Check your free storage and try again.';

/** `requestReport` passes the paywall if needed, generates one report, calls `onGenerated` and opens the preview. */
export function useGenerateReport(cat: Cat, onGenerated: () => void) {
  const services = useServices();
  const runGated = useRunGated('report');
  const runExclusive = useRunExclusive();
  const [isGenerating, setIsGenerating] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function generateAndOpen(input: ReportInput) {
    setIsGenerating(true);
    setFailureMessage(null);
    try {
      const report = await generateReport(services, cat, input);
      services.haptics.playSuccess();
      onGenerated();
      openReport(report.id);
    } catch (error) {
      setFailureMessage(getUserMessage(error, FAILURE_MESSAGE));
    }
    setIsGenerating(false);
  }

  function requestReport(input: ReportInput) {
    Keyboard.dismiss();
    runGated(() => void runExclusive(() => generateAndOpen(input)));
  }

  return { requestReport, isGenerating, failureMessage };
}
