import { Portal } from '@gorhom/portal';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { DialogPanel, dialogStyles } from './Dialog';
import { TextField } from './TextField';

type Props = {
  title: string;
  label: string;
  initialText: string;
  placeholder?: string;
  maxLength: number;
  /** When set, empty text cannot be saved and shows this message. */
  requiredMessage?: string;
  isMultiline?: boolean;
  /** Receives the trimmed text, after `onClose`. */
  onSave: (text: string) => void;
  onClose: () => void;
};

export function TextPromptDialog(props: Props): ReactNode {
  return (
    <Portal>
      <TextPromptPanel {...props} />
    </Portal>
  );
}

function TextPromptPanel(props: Props): ReactNode {
  const { initialText, maxLength, isMultiline = false, onClose } = props;
  const [text, setText] = useState(initialText);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const trimmedText = text.trim();
  const counter = `${trimmedText.length} / ${maxLength}`;

  // The input has no maxLength, because that would silently cut pasted text.
  const lengthError = trimmedText.length > maxLength ? `Too long: ${counter}` : undefined;
  const error = trimmedText === '' ? props.requiredMessage : lengthError;

  function handleSave(): void {
    if (error) return;
    onClose();
    props.onSave(trimmedText);
  }

  return (
    <DialogPanel
      title={props.title}
      message={isConfirmingDiscard ? 'Save your changes, or discard them?' : undefined}
      onClose={text === initialText ? onClose : () => setIsConfirmingDiscard(true)}
      footer={
        <>
          <Button
            label={isConfirmingDiscard ? 'Discard' : 'Cancel'}
            variant={isConfirmingDiscard ? 'destructive' : 'secondary'}
            onPress={onClose}
            style={dialogStyles.button}
          />
          <Button label="Save" disabled={Boolean(error)} onPress={handleSave} style={dialogStyles.button} />
        </>
      }
    >
      <TextField
        label={props.label}
        isLabelHidden
        placeholder={props.placeholder}
        value={text}
        onChangeText={setText}
        onSubmitEditing={isMultiline ? undefined : handleSave}
        multiline={isMultiline}
        selectTextOnFocus={!isMultiline}
        autoFocus
        error={error}
        note={counter}
      />
    </DialogPanel>
  );
}
