import { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { radii } from 'Assets/theme';
import { Gradient } from 'UI/Primitives';
import { styles } from './styles';

export function SheetContainer({ children }) {
    return (
        <View accessibilityViewIsModal style={styles.container}>
            {children}
        </View>
    );
}

export function SheetBackdrop({ style, ...backdropProps }) {
    return (
        <BottomSheetBackdrop
            {...backdropProps}
            accessible={false}
            accessibilityRole='none'
            accessibilityLabel={null}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={1}
            style={[style, styles.backdrop]}
        />
    );
}

export function LockedBackdrop(backdropProps) {
    return <SheetBackdrop {...backdropProps} pressBehavior='none' />;
}

export function SheetBackground({ style }) {
    return (
        <View style={[style, styles.background]}>
            <Gradient gradient='sheet' border='cardBorder' radius={radii.sheet} style={styles.backgroundGradient} />
        </View>
    );
}
