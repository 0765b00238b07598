import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { useConfirm } from '../../../components/core/ConfirmProvider';
import { StackHeader } from '../../../components/core/Header';
import { ListRow } from '../../../components/core/ListRow';
import { Notice } from '../../../components/core/Notice';
import { Screen } from '../../../components/core/Screen';
import { Text } from '../../../components/core/Text';
import { showToast } from '../../../components/core/ToastHost';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useErrorMessage } from '../../../hooks/useErrorHandler';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { deleteAccount } from '../../auth/authThunks';
import { selectPlan } from '../../subscription/subscriptionSelectors';
import { ExportSheet } from '../export/ExportSheet';

export function DeleteAccountScreen(): ReactElement {
    const { t } = useTranslation(['preferences', 'auth']);
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const getErrorMessage = useErrorMessage();
    const email = useAppSelector((state) => state.session.owner?.email ?? '');
    const plan = useAppSelector(selectPlan);
    const [isExportOpen, setIsExportOpen] = useState(false);
    const deletion = useAsyncAction(
        async () => {
            await dispatch(deleteAccount());
            showToast(t('auth:deletion.done'));
        },
        { isErrorInline: true },
    );

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('deletion.question'),
            confirmLabel: t('deletion.confirm'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await deletion.run();
        }
    }

    return (
        <Screen
            header={<StackHeader title={t('deletion.title')} />}
            footer={
                <>
                    {deletion.error !== null && (
                        <Notice tone="error" message={getErrorMessage(deletion.error)} />
                    )}
                    <Button
                        variant="danger"
                        label={t('deletion.submit')}
                        isPending={deletion.isPending}
                        onPress={confirmDeletion}
                    />
                </>
            }
        >
            <Text role="heading" variant="title">
                {t('deletion.headline')}
            </Text>
            <Text colour="textSecondary">{t('deletion.message', { email })}</Text>
            <Card>
                <ListRow icon="hanger" title={t('deletion.wardrobe')} />
                <ListRow icon="tshirt-crew-outline" title={t('deletion.history')} />
                <ListRow icon="account-outline" title={t('deletion.profile')} />
            </Card>
            {plan !== 'free' && <Notice tone="warning" message={t('deletion.subscription')} />}
            <Button
                variant="tonal"
                icon="export-variant"
                label={t('export.title')}
                onPress={() => setIsExportOpen(true)}
            />
            {isExportOpen && <ExportSheet onClose={() => setIsExportOpen(false)} />}
        </Screen>
    );
}
