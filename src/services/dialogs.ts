export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type Dialogs = {
  /** Resolves to false if the dialog is cancelled or dismissed. */
  confirm(confirmation: Confirmation): Promise<boolean>;
};
