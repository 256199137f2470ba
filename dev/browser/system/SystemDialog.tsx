import type { ColorScheme } from '@askyonder/mobile/src/device/viewTypes';
import type { ReactNode } from 'react';

interface SystemDialogProps {
  title: string;
  testId: string;
  /** The system's own, when left out. */
  scheme?: ColorScheme;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

const showOnMount = (dialog: HTMLDialogElement | null) => dialog?.showModal();

export function SystemDialog(props: SystemDialogProps) {
  const { title, testId, scheme, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  return (
    <dialog
      ref={showOnMount}
      className="controls"
      style={{ colorScheme: scheme }}
      aria-label={title}
      data-testid={testId}
      onCancel={onCancel}
    >
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm();
        }}
      >
        <h2 dir="auto">{title}</h2>
        {props.children}
        <div className="buttons">
          {cancelLabel && (
            <button type="button" data-testid={`${testId}-cancel`} onClick={onCancel}>
              {cancelLabel}
            </button>
          )}
          <button className="primary" data-testid={`${testId}-confirm`}>
            {confirmLabel}
          </button>
        </div>
      </form>
    </dialog>
  );
}
