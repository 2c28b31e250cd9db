import { router } from 'expo-router';

export function openReport(reportId: string): void {
  router.navigate({ pathname: '/report', params: { reportId } });
}
