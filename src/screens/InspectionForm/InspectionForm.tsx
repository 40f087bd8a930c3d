import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Keyboard, type TextInputInstance } from 'react-native';
import { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollingContent } from '../../components/ScrollingContent';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import {
  type InspectionText,
  inspectionTextSchema,
  type InspectionType,
  MAX_LOCATION_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../models/inspection';

type FieldName = keyof InspectionText;

const FIELD_NAMES = inspectionTextSchema.keyof().options;

const PLACEHOLDERS: Record<InspectionType, InspectionText> = {
  house: {
    title: 'Maple Street move-in',
    locationLabel: 'Address and unit',
    note: 'Who was there, keys, anything agreed',
  },
  vehicle: {
    title: 'Blue hatchback handover',
    locationLabel: 'Airport lot, bay 12',
    note: 'Who was there, plate, anything agreed',
  },
  general: {
    title: 'Monitor delivery',
    locationLabel: 'Front porch',
    note: 'Order number, anything agreed',
  },
};

interface InspectionFormProps {
  readonly type: InspectionType;
  /** What each field shows until the user types in it. */
  readonly initialText: InspectionText;
  /** If true, the first tap selects the title so that typing replaces it. */
  readonly isTitleSuggested?: boolean;
  readonly submitLabel: string;
  /** Resolves to the saved inspection's id, or to null on failure. */
  readonly saveText: (text: InspectionText) => Promise<string | null>;
  readonly onSaved: (inspectionId: string) => void;
  readonly header?: ReactNode;
  readonly trailer?: ReactNode;
}

export function InspectionForm({
  type,
  initialText,
  isTitleSuggested = false,
  submitLabel,
  saveText,
  onSaved,
  header,
  trailer,
}: InspectionFormProps): ReactElement {
  const [edits, setEdits] = useState<Partial<InspectionText>>({});
  const [savedId, setSavedId] = useState<string | null>(null);
  const inputs = {
    title: useRef<TextInputInstance>(null),
    locationLabel: useRef<TextInputInstance>(null),
    note: useRef<TextInputInstance>(null),
  };

  const text = { ...initialText, ...edits };
  const { error } = inspectionTextSchema.safeParse(text);
  const fieldErrors = error ? z.flattenError(error).fieldErrors : {};
  const isChanged = FIELD_NAMES.some(
    (name) => text[name] !== initialText[name],
  );

  // Leaves in an effect, after the render that lifts the guard.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedId !== null) {
      handleSaved(savedId);
    }
  }, [savedId]);

  async function submitForm(): Promise<void> {
    const invalidName = FIELD_NAMES.find((name) => fieldErrors[name]);
    if (invalidName) {
      inputs[invalidName].current?.focus();
    } else if (savedId === null) {
      Keyboard.dismiss();
      setSavedId(await saveText(text));
    }
  }

  function getFieldProps(name: FieldName): Omit<TextFieldProps, 'label'> {
    return {
      ref: inputs[name],
      value: text[name],
      placeholder: PLACEHOLDERS[type][name],
      error: fieldErrors[name]?.[0],
      onChangeText: (value) =>
        setEdits((current) => ({ ...current, [name]: value })),
    };
  }

  return (
    <ScreenFrame
      footer={<ActionButton label={submitLabel} onPress={submitForm} />}
    >
      <ScrollingContent>
        {header}
        <TextField
          {...getFieldProps('title')}
          label="Title"
          characterLimit={MAX_TITLE_LENGTH}
          selectTextOnFocus={isTitleSuggested && edits.title === undefined}
          nextInput={inputs.locationLabel}
        />
        <TextField
          {...getFieldProps('locationLabel')}
          label="Location"
          isOptional
          characterLimit={MAX_LOCATION_LENGTH}
          nextInput={inputs.note}
        />
        <TextField
          {...getFieldProps('note')}
          label="Note"
          isOptional
          characterLimit={MAX_NOTE_LENGTH}
          multiline
        />
        {trailer}
      </ScrollingContent>
      <UnsavedChangesGuard
        hasUnsavedChanges={isChanged && savedId === null}
        message="What you typed here has not been saved."
      />
    </ScreenFrame>
  );
}
