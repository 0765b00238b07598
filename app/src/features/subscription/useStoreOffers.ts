import { useEffect, useState } from 'react';

import type { Offer } from '../../services/Billing';
import { useServices } from '../../services/ServicesContext';

interface StoreOffers {
    /** Null while loading, and empty after a failure. */
    offers: Offer[] | null;
    error: unknown;
}

export function useStoreOffers(): StoreOffers {
    const { billing } = useServices();
    const [state, setState] = useState<StoreOffers>({ offers: null, error: null });
    useEffect(() => {
        billing.getPlans().then(
            (offers) => setState({ offers, error: null }),
            (error: unknown) => setState({ offers: [], error }),
        );
    }, [billing]);
    return state;
}
