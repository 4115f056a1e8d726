/** The props of the system's own controls. */

export interface TimePickerProps {
  label: string;
  /** `HH:mm` */
  value: string;
  onChange(value: string): void;
}

export interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}
