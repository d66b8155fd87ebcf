import { useState } from 'react';

import type { Editor } from '~/hooks/forms/useEditor';

/**
 * Returns `value`, but holds it from the start of a save. Otherwise the closing screen would
 * preview the operation a second time, on top of its own saved result.
 */
export function useValueUntilSave<Value>(value: Value, editor: Editor): Value {
  const [heldValue, setHeldValue] = useState(value);
  const isHeld = editor.status === 'saving' || editor.status === 'saved';
  if (!isHeld && heldValue !== value) setHeldValue(value);
  return isHeld ? heldValue : value;
}
