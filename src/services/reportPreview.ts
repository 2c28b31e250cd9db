export type ReportPreviewProps = {
  /** A self-contained document whose viewport declares the width of its page. */
  html: string;
  /** The accessible name of the preview. */
  label: string;
};
