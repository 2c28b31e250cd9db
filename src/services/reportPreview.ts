export type ReportPreviewProps = { html: string };
