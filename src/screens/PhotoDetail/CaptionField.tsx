import { type ReactElement, useState } from 'react';
import { TextField } from '../../components/TextField';
import { countCharacters, truncateCharacters } from '../../models/limitedText';
import { MAX_CAPTION_LENGTH, type Photo } from '../../models/photo';
import type { CaptionDrafts } from './useCaptionDrafts';

interface CaptionFieldProps {
  readonly photo: Photo;
  readonly drafts: CaptionDrafts;
}

/** Stops at the limit, so that leaving the field can always save. */
export function CaptionField({
  photo,
  drafts,
}: CaptionFieldProps): ReactElement {
  const [isLimitReached, setIsLimitReached] = useState(false);

  function handleChange(text: string): void {
    const isTooLong = countCharacters(text) > MAX_CAPTION_LENGTH;
    setIsLimitReached(isTooLong);
    if (!isTooLong) {
      drafts.setCaption(photo, text);
    } else if (text.startsWith(drafts.getCaption(photo))) {
      // Only added text is cut. An insertion that is too long is refused whole.
      drafts.setCaption(photo, truncateCharacters(text, MAX_CAPTION_LENGTH));
    }
  }

  return (
    <TextField
      label="Caption"
      placeholder="Where is this, and what should someone notice?"
      value={drafts.getCaption(photo)}
      characterLimit={MAX_CAPTION_LENGTH}
      error={
        isLimitReached
          ? `A caption holds up to ${MAX_CAPTION_LENGTH} characters`
          : undefined
      }
      multiline
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      onChangeText={handleChange}
      onBlur={drafts.saveDrafts}
    />
  );
}
