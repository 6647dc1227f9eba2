import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { layout } from '@/components/layout';
import { navigateBack } from '@/components/navigateBack';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { useSheet } from '@/components/sheet/sheetContext';
import { useDiscardGuard } from '@/components/sheet/useDiscardGuard';
import { formatDateTime } from '@/core/dateFormat';
import { getExcerpt } from '@/core/text';
import { TEXT_LIMITS } from '@/domain/fields';
import type { EntryContent, JournalEntry } from '@/domain/journal';
import { useToday } from '@/hooks/useTick';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { getFailureMessage, type ActionResult } from '@/state/actionErrors';
import { useJournal } from '@/state/storeHooks';
import { ChallengeChips } from './ChallengeChips';
import type { EditorContent } from './editorContent';
import { entryFormSchema } from './entryForm';
import { GENERAL_FILTER, getFilterChallengeId } from './journalFilter';
import { SaveEntryButton } from './SaveEntryButton';
import { useDraftSync } from './useDraftSync';

const MAX_QUOTE_LENGTH = 60;

export function EntryEditor({ initialContent, savedEntry }: EditorContent): ReactElement {
  const { id } = initialContent;
  const today = useToday();
  const { openSheet } = useSheet();
  const saveEntry = useJournal((state) => state.saveEntry);
  const deleteEntry = useJournal((state) => state.deleteEntry);
  const discardDraft = useJournal((state) => state.discardDraft);
  const [saveFailure, setSaveFailure] = useState<string | null>(null);

  const { control, getValues, handleSubmit } = useValidatedForm(entryFormSchema, {
    body: initialContent.body,
    link: initialContent.challengeId ?? GENERAL_FILTER,
  });
  const link = useController({ control, name: 'link' }).field;
  const { draftStatus, draftProblem, syncDraft } = useDraftSync({ initialContent, savedEntry });
  const disableDiscardGuard = useDiscardGuard(draftProblem !== null, 'Discard this text?');

  function getContent(values = getValues()): EntryContent {
    return { id, challengeId: getFilterChallengeId(values.link), body: values.body };
  }

  function handleLinkChange(value: string): void {
    link.onChange(value);
    void syncDraft(getContent());
  }

  /** Leaves the editor if `action` succeeds. Otherwise returns the message to show. */
  async function closeEditorOnSuccess(action: ActionResult<unknown>): Promise<string | null> {
    const result = await action;
    if (result.ok) {
      disableDiscardGuard();
      navigateBack();
    }
    return getFailureMessage(result);
  }

  const handleSave = handleSubmit(async (values) => {
    setSaveFailure(await closeEditorOnSuccess(saveEntry(getContent(values))));
  });

  function confirmDiscard(): void {
    openSheet(
      <ConfirmSheet
        title="Discard this draft?"
        consequence={
          savedEntry
            ? 'The entry stays as it was last saved.'
            : `“${getExcerpt(getValues('body'), MAX_QUOTE_LENGTH)}” is not kept.`
        }
        confirmLabel="Discard"
        onConfirm={() => closeEditorOnSuccess(discardDraft(id))}
      />,
    );
  }

  function confirmDelete(entry: JournalEntry): void {
    openSheet(
      <ConfirmSheet
        title="Delete this entry?"
        consequence={`“${getExcerpt(entry.body, MAX_QUOTE_LENGTH)}” is removed from your journal.`}
        confirmLabel="Delete"
        onConfirm={() => closeEditorOnSuccess(deleteEntry(id))}
      />,
    );
  }

  const unsavedTitle = initialContent.body === '' ? 'New entry' : 'Your draft';
  const header = {
    title: savedEntry ? 'Edit entry' : unsavedTitle,
    subtitle: savedEntry && formatDateTime(savedEntry.createdAt, today),
    hasBackButton: true,
    actions: <SaveEntryButton control={control} onPress={handleSave} />,
  };

  return (
    <ScrollScreen header={header}>
      <Notice message={saveFailure} />
      <Notice message={draftProblem} tone="caution" />
      <Section label="Linked to">
        <ChallengeChips label="Linked to" selectedValue={link.value} onSelect={handleLinkChange} />
      </Section>
      <FormTextField
        control={control}
        name="body"
        label="Entry"
        onValueChanged={() => syncDraft(getContent())}
        multiline
        autoFocus={initialContent.body === ''}
        placeholder="Write what is on your mind, then save it."
        characterLimit={TEXT_LIMITS.entry}
        hint={
          draftStatus === 'stored' ? 'Kept as a draft until you save or discard it.' : undefined
        }
        sectionStyle={layout.grow}
        style={styles.body}
      />
      <View style={layout.wrappingRow}>
        {draftStatus !== 'unchanged' && (
          <Button label="Discard draft" kind="plain" onPress={confirmDiscard} style={layout.grow} />
        )}
        {savedEntry && (
          <Button
            label="Delete"
            kind="destructiveTinted"
            onPress={() => confirmDelete(savedEntry)}
            style={layout.grow}
          />
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // A set height makes long text scroll inside the field, which then keeps the cursor in view.
  body: { flexGrow: 1, height: 96 },
});
