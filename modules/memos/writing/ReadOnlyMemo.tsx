import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { photosOf, textOf } from '@/domain/memos/document';

import { StoredPhoto } from '../StoredPhoto';

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 4 / 3 } });

/** The words and photos of a document that the editor could not keep whole. */
export function ReadOnlyMemo({ json }: { json: string }): ReactElement {
  const { t } = useTranslation();
  const document = JSON.parse(json);
  return (
    <ScrollBody testID="memo-read-only">
      <Banner message={t('memos.unsupported')} />
      <Text selectable>{textOf(document)}</Text>
      {photosOf(document).map((name) => (
        <StoredPhoto key={name} name={name} fit="contain" style={styles.photo} />
      ))}
    </ScrollBody>
  );
}
