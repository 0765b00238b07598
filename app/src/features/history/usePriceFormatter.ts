import { getLocales } from 'expo-localization';

import { useFormatters } from '../../i18n/formatters';

/** A garment's price has no currency, so it is shown in the phone's, where the phone reports one. */
export function usePriceFormatter(): (price: number) => string {
    const { formatNumber } = useFormatters();
    const [{ currencyCode, languageTag }] = getLocales();
    return (price) =>
        currencyCode
            ? price.toLocaleString(languageTag, { style: 'currency', currency: currencyCode })
            : formatNumber(price, 2);
}
