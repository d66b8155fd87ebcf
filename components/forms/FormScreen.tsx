import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { DiscardGuard } from './DiscardGuard';
import { Field } from './Field';
import { KeyboardLayout } from './KeyboardLayout';

import { Banner, Button, FigureRow, type FigureProps, ScreenHeader } from '~/components/ui';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import type { Editor } from '~/hooks/forms/useEditor';
import { useValueUntilSave } from '~/hooks/forms/useValueUntilSave';
import { t } from '~/locales';

/** Below this window height the results give their room to the keyboard or to an error. */
const MIN_HEIGHT_FOR_RESULTS = 700;

interface FormScreenProps extends PropsWithChildren {
  title: string;
  editor: Editor;
  saveLabel: string;
  /** The live result above Save: one or two figures. */
  results?: FigureProps[];
  isSaveDisabled?: boolean;
  /** A short reason above Save, for a blocker whose details may be scrolled out of view. */
  footerError?: string;
  isDeletedElsewhere?: boolean;
  deleteLabel?: string;
  onSave(): void;
  onDelete?(): void;
}

export function FormScreen({
  title,
  editor,
  saveLabel,
  results = [],
  isSaveDisabled,
  footerError,
  isDeletedElsewhere,
  deleteLabel = t('common.delete'),
  onSave,
  onDelete,
  children,
}: FormScreenProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height } = useWindowDimensions();
  const isBusy = editor.status === 'saving' || editor.status === 'saved';
  const error = editor.status === 'failed' ? t('common.saveFailed') : footerError;
  const hasRoomForResults = height >= MIN_HEIGHT_FOR_RESULTS || !(isKeyboardVisible || error);
  // React skips unchanged elements, so the steps of a save do not render the fields again.
  const fields = useValueUntilSave(children, editor);

  const footer = (
    <>
      {hasRoomForResults && results.length > 0 && <FigureRow figures={results} />}
      {!!error && <Field error={error} maxErrorFontScale={LIMITED_FONT_SCALE} />}
      <Button
        label={saveLabel}
        isBusy={isBusy}
        disabled={isSaveDisabled && !isBusy}
        onPress={onSave}
      />
    </>
  );

  return (
    <View className="flex-1 bg-background">
      <DiscardGuard editor={editor} />
      <ScreenHeader title={title} dismissal="cancel" />
      <KeyboardLayout footer={footer}>
        {isDeletedElsewhere && !isBusy && (
          <Banner
            tone="warning"
            title={t('common.deletedElsewhere.title')}
            message={t('common.deletedElsewhere.message')}
          />
        )}
        {fields}
        {onDelete && !isDeletedElsewhere && (
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label={deleteLabel}
            className="mt-2"
            onPress={onDelete}
          />
        )}
      </KeyboardLayout>
    </View>
  );
}
