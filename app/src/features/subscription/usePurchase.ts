import type { ProductId } from '@lapel/domain/contracts/subscription';
import { getErrorReason } from '@lapel/domain/core/errors';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '../../components/core/haptics';
import { showToast } from '../../components/core/ToastHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorMessage } from '../../hooks/useErrorHandler';
import type { Entitlement } from '../../services/Billing';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { redeemEntitlement } from './subscriptionThunks';

interface Purchase {
    buy(productId: ProductId): void;
    restore(): void;
    isBuying: boolean;
    isRestoring: boolean;
    /** Why the last attempt granted no plan. Null after a success or a cancellation. */
    failureMessage: string | null;
}

/** Buys or restores a plan, and closes the screen once the server has granted it. */
export function usePurchase(): Purchase {
    const { t } = useTranslation('subscription');
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const { billing } = useServices();
    const getErrorMessage = useErrorMessage();
    const [failureMessage, setFailureMessage] = useState<string | null>(null);

    async function redeemAndClose(entitlement: Entitlement | null): Promise<void> {
        const plan = entitlement === null ? 'free' : await dispatch(redeemEntitlement(entitlement));
        if (plan === 'free') {
            setFailureMessage(t('nothingToRestore'));
            return;
        }
        playSuccessHaptic();
        showToast(t('granted', { plan: t(`plans.${plan}`) }));
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }

    function showFailure(error: unknown): void {
        // The store may have taken the payment before the network failed.
        const isUnconfirmed = ['offline', 'timeout'].includes(getErrorReason(error));
        setFailureMessage(isUnconfirmed ? t('unconfirmed') : getErrorMessage(error));
    }

    const buying = useAsyncAction((productId: ProductId) => {
        setFailureMessage(null);
        return billing
            .purchase(productId)
            .then((entitlement) => entitlement && redeemAndClose(entitlement))
            .catch(showFailure);
    });
    const restoring = useAsyncAction(() => {
        setFailureMessage(null);
        return billing.restore().then(redeemAndClose).catch(showFailure);
    });

    return {
        buy: buying.run,
        restore: restoring.run,
        isBuying: buying.isPending,
        isRestoring: restoring.isPending,
        failureMessage,
    };
}
