import { createPatch } from '@atobanashi/contract/core/patch';
import {
  HEADLINE_LIMIT,
  newsEndpoints,
  SOURCE_NAME_LIMIT,
  SUMMARY_LIMIT,
  type EditableNewsItem,
  type NewsStatus,
} from '@atobanashi/contract/features/news';
import { useLingui } from '@lingui/react/macro';
import Rss from 'lucide-react-native/icons/rss';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../core/context';
import { useDraftForm } from '../../../core/forms/use-draft-form';
import { useRootNavigation } from '../../../core/navigation';
import { EditorScreen } from '../../../ui/form/EditorScreen';
import { TextField } from '../../../ui/form/TextField';
import { IconButton } from '../../../ui/IconButton';
import { Column } from '../../../ui/Layout';
import { Notice } from '../../../ui/Notice';
import { useToast } from '../../../ui/Toast';
import { ReadOriginalButton } from '../ReadOriginalButton';
import { formatDateInput, newsFormSchema, parseDateInput } from './news-form-schema';
import { useNewsActions } from './use-news-actions';

/** Edits `item`, or writes a new one. */
export function NewsForm({ item }: { item?: EditableNewsItem }): ReactNode {
  const { t } = useLingui();
  const { callApi } = useAccount();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const { invalidateLists, confirmDiscard } = useNewsActions();
  const isPublished = item?.status === 'published';

  const draftForm = useDraftForm({
    draftKey: `news.${item?.id ?? 'new'}`,
    isCreating: !item,
    schema: newsFormSchema,
    defaultValues: {
      status: item?.status ?? 'draft',
      headline: item?.headline ?? '',
      summary: item?.summary ?? '',
      sourceName: item?.sourceName ?? '',
      url: item?.url ?? '',
      publishedAt: formatDateInput(item ? new Date(item.publishedAt) : new Date()),
    },
    async sendValues({ status, publishedAt: dateInput, ...fields }, _idempotencyKey, baseValues) {
      // An unchanged date is not sent, so the item keeps its time of day.
      const publishedAt =
        dateInput === baseValues.publishedAt ? undefined : parseDateInput(dateInput)?.toISOString();
      const { expected, ...changes } = createPatch<typeof fields>(baseValues, fields);
      const savedItem = item
        ? await callApi(newsEndpoints.updateNews, {
            ...changes,
            id: item.id,
            status,
            publishedAt,
            // The buttons are labelled for the item's latest status, and not for the draft's.
            expected: { ...expected, status: item.status },
          })
        : await callApi(newsEndpoints.createNews, { ...fields, status, publishedAt });
      invalidateLists();
      return savedItem;
    },
    onSent({ status }) {
      showToast(status === 'published' ? t`The article is published.` : t`Saved as a draft.`);
      navigation.goBack();
    },
  });
  const { control, setValue } = draftForm.form;
  const url = useWatch({ control, name: 'url' });

  function submitWithStatus(status: NewsStatus): void {
    setValue('status', status);
    void draftForm.submitForm();
  }

  function closeForm(): void {
    draftForm.discardDraft();
    navigation.goBack();
  }

  return (
    <EditorScreen
      title={item ? t`Edit article` : t`Write an article`}
      draftForm={draftForm}
      actions={
        item && (
          <IconButton
            icon={Trash}
            label={t`Discard article`}
            variant="muted"
            onPress={() => confirmDiscard(item, closeForm)}
          />
        )
      }
      primarySubmit={{
        label: isPublished ? t`Save` : t`Publish`,
        onPress: () => submitWithStatus('published'),
      }}
      secondarySubmit={{
        label: isPublished ? t`Unpublish` : t`Save as draft`,
        onPress: () => submitWithStatus('draft'),
      }}
    >
      <TextField
        control={control}
        name="headline"
        label={t`Headline`}
        limit={HEADLINE_LIMIT}
        isWrapping
      />
      <Column gap="sm">
        <TextField
          control={control}
          name="url"
          label={t`Link to the original`}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {item?.feedExcerpt ? <Notice icon={Rss} message={item.feedExcerpt} /> : null}
        <ReadOriginalButton url={url} variant="secondary" />
      </Column>
      <TextField
        control={control}
        name="summary"
        label={t`Summary`}
        hint={t`Use your own words. The original text belongs to its publisher.`}
        limit={SUMMARY_LIMIT}
        style={styles.summary}
      />
      <TextField control={control} name="sourceName" label={t`Source`} limit={SOURCE_NAME_LIMIT} />
      <TextField
        control={control}
        name="publishedAt"
        label={t`Date of the original`}
        hint={t`Year/month/day`}
        keyboardType="numbers-and-punctuation"
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: 150 } });
