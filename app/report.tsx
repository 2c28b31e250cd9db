export { ReportPreviewScreen as default } from '../src/reports/ReportPreviewScreen';
