import type { Verification } from '@relevo/domain/api/verification';
import { ROLE_CRITERIA } from '@relevo/domain/role-criteria';
import FileMinus from 'lucide-react-native/icons/file-minus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { StoredDocumentCard } from '../documents/StoredDocumentCard';
import { Row } from '../layout/Row';
import { Pill } from '../Pill';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';

/** The read-only answers and documents of a request, for its owner and for operations. */
export function SubmissionSections({ verification }: { verification: Verification }): ReactNode {
  const { t, locale } = useText();
  const { roleId, answers, documents } = verification;
  const answeredQuestions = ROLE_CRITERIA[roleId].questions.filter(({ id }) => id in answers);
  return (
    <>
      {answeredQuestions.length > 0 && (
        <>
          <SectionTitle>{t('roles.experience')}</SectionTitle>
          <Card>
            {answeredQuestions.map(({ id, text }) => (
              <Row key={id} gap={space.md}>
                <Text style={styles.question}>{text[locale]}</Text>
                {answers[id] ? (
                  <Pill tone="good" label={t('common.yes')} />
                ) : (
                  <Pill tone="muted" label={t('common.no')} />
                )}
              </Row>
            ))}
          </Card>
        </>
      )}
      <SectionTitle>{t('roles.documents.title')}</SectionTitle>
      {documents.length === 0 && (
        <Callout tone="muted" icon={FileMinus}>
          {t('roles.documents.empty')}
        </Callout>
      )}
      {documents.map((document) => (
        <StoredDocumentCard key={document.id} document={document} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ question: { flex: 1 } });
