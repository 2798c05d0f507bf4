import { StackActions, useNavigation } from '@react-navigation/native';
import type { Verification } from '@relevo/domain/api/verification';
import { ROLE_CRITERIA } from '@relevo/domain/role-criteria';
import type { RoleId } from '@relevo/domain/roles';
import { validateAnswers, validateDocumentCount, type Answers } from '@relevo/domain/verification';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import type { LocalDocument } from '@/device/prepare-document';
import { useDocumentPicker } from '@/hooks/useDocumentPicker';
import { useRuledForm } from '@/hooks/useRuledForm';
import { useSubmitVerification } from '@/hooks/useSubmitVerification';
import { useText } from '@/hooks/useText';
import { showToast } from '@/state/toast';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { DocumentsField } from '../documents/DocumentsField';
import { FormError } from '../form/FormError';
import { Body, type BodyHandle } from '../layout/Body';
import { Footer } from '../layout/Footer';
import { Row } from '../layout/Row';
import { DiscardGuard } from '../overlay/DiscardGuard';
import { Pill } from '../Pill';
import { RoleTitleRow } from '../roles/RoleTitleRow';
import { SectionTitle } from '../SectionTitle';
import { AnswersField } from './AnswersField';
import { RequirementList } from './RequirementList';

interface Props {
  roleId: RoleId;
  /** The request being replaced. Its answers prefill the form. */
  rejectedRequest: Verification | null;
}

interface FormValues {
  answers: Answers;
  documents: LocalDocument[];
}

export function VerificationForm({ roleId, rejectedRequest }: Props): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation();
  const submitVerification = useSubmitVerification();
  const { minDocumentCount, documentHint } = ROLE_CRITERIA[roleId];

  async function sendRequest({ answers, documents }: FormValues): Promise<void> {
    await submitVerification.mutateAsync({ roleId, answers, files: documents.map(({ blob }) => blob) });
    showToast(t('roles.submitted'));
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('Roles', undefined, { merge: true }));
  }

  const initialValues: FormValues = { answers: rejectedRequest?.answers ?? {}, documents: [] };
  const form = useRuledForm({
    defaults: initialValues,
    rules: {
      answers: (answers: Answers) => validateAnswers(roleId, answers),
      documents: (documents: LocalDocument[]) => validateDocumentCount(roleId, documents),
    },
    onSubmit: sendRequest,
  });
  const answersField = form.field('answers');
  const documentsField = form.field('documents');
  const picker = useDocumentPicker(documentsField.value);
  const bodyRef = useRef<BodyHandle>(null);
  // The documents section has no input to focus, so an error there scrolls to it.
  useImperativeHandle(documentsField.inputRef, () => ({ focus: () => bodyRef.current?.scrollToEnd() }));
  const hadDocuments = rejectedRequest !== null && rejectedRequest.documents.length > 0;

  return (
    <>
      <Body ref={bodyRef}>
        {rejectedRequest && (
          <Callout tone="bad" icon={CircleAlert} title={t('roles.rejected.title')}>
            {rejectedRequest.reason}
          </Callout>
        )}
        <Card>
          <RoleTitleRow roleId={roleId} />
          <RequirementList roleId={roleId} />
        </Card>
        <SectionTitle>{t('roles.experience')}</SectionTitle>
        <AnswersField
          {...answersField}
          roleId={roleId}
          onScrollRequest={(y) => bodyRef.current?.scrollToOffset(y)}
        />
        <Row spread>
          <SectionTitle>{t('roles.documents.title')}</SectionTitle>
          {minDocumentCount > 0 ? (
            <Pill tone="warning" label={t('roles.documents.required')} />
          ) : (
            <Pill label={t('roles.documents.optional')} />
          )}
        </Row>
        <Callout icon={Lightbulb} title={documentHint[locale]}>
          {t(hadDocuments ? 'roles.rejected.documentsHint' : 'roles.documents.photoHint')}
        </Callout>
        <DocumentsField {...documentsField} picker={picker} />
      </Body>
      <Footer>
        <FormError error={answersField.error ?? documentsField.error ?? form.error} />
        <Button
          label={t(rejectedRequest ? 'roles.resubmit' : 'roles.submit')}
          loading={form.submitting || picker.isPending}
          onPress={form.submit}
        />
      </Footer>
      <DiscardGuard unsaved={form.changed && !form.submitting} />
    </>
  );
}
