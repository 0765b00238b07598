import { NavigationContext } from '@react-navigation/native';
import {
    createContext,
    type ReactElement,
    type ReactNode,
    useContext,
    useEffect,
    useState,
} from 'react';

/** What a toast must stay above, in points. */
interface ToastInset {
    /** The tab bar or the home indicator, which the keyboard covers. */
    barHeight: number;
    /** The screen's footer, which the keyboard pushes up. */
    footerHeight: number;
}

const NO_INSET: ToastInset = { barHeight: 0, footerHeight: 0 };

const ToastInsetContext = createContext(NO_INSET);
const SetToastInsetContext = createContext<((inset: ToastInset) => void) | null>(null);

export function ToastInsetProvider({ children }: { children: ReactNode }): ReactElement {
    const [inset, setInset] = useState(NO_INSET);
    return (
        <SetToastInsetContext value={setInset}>
            <ToastInsetContext value={inset}>{children}</ToastInsetContext>
        </SetToastInsetContext>
    );
}

export function useToastInset(): ToastInset {
    return useContext(ToastInsetContext);
}

/** Publishes the calling screen's inset while it is focused. Does nothing outside navigation. */
export function usePublishToastInset({ barHeight, footerHeight }: ToastInset): void {
    const setInset = useContext(SetToastInsetContext);
    const navigation = useContext(NavigationContext);
    useEffect(() => {
        const publishInset = (): void => setInset?.({ barHeight, footerHeight });
        if (navigation?.isFocused()) {
            publishInset();
        }
        return navigation?.addListener('focus', publishInset);
    }, [setInset, navigation, barHeight, footerHeight]);
}
