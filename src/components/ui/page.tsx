import { useIsFocused } from 'expo-router';
import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/components/navigation/go-back';
import { IsTabRootContext } from '@/components/navigation/tab-root-context';
import { SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { createStyles } from '@/hooks/use-theme';

import { IconButton, type IconButtonProps } from './button';
import { Column, ContentColumn, Row } from './layout';
import { Text } from './text';

interface PageHeaderProps {
  title: string;
  caption?: string | null;
  actions?: IconButtonProps[];
  /** Replaces navigating back, also for Android's back button. */
  onBack?: () => void;
}

function PageHeader({ title, caption, actions = [], onBack }: PageHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTabRoot = use(IsTabRootContext);
  useBackButton(useIsFocused() ? onBack : undefined);
  return (
    <ContentColumn>
      <Row style={[styles.header, !isTabRoot && styles.headerWithBack]}>
        {!isTabRoot && <IconButton icon="arrow-back" label={t('actions.back')} onPress={onBack ?? goBack} />}
        <Column grow>
          <Text role="heading" variant={isTabRoot ? 'title' : 'headline'} numberOfLines={1}>
            {title}
          </Text>
          {Boolean(caption) && (
            <Text variant="footnote" color="muted" numberOfLines={1}>
              {caption}
            </Text>
          )}
        </Column>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </Row>
    </ContentColumn>
  );
}

/** A page without a `title` has no header. */
interface PageProps extends Partial<PageHeaderProps> {
  children: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content scrolls itself, as a `PagedList` does; it then gets no padding either. */
  isScrollable?: boolean;
}

export function Page({ children, footer, isScrollable = true, title, ...header }: PageProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: footer ? 0 : insets.bottom }]}>
      {title !== undefined && <PageHeader title={title} {...header} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xxl}
          extraKeyboardSpace={-insets.bottom}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <ContentColumn gap="lg" style={[styles.body, title === undefined && styles.bodyWithoutHeader]}>
            {children}
          </ContentColumn>
        </KeyboardAwareScrollView>
      ) : (
        <Column grow>{children}</Column>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <ContentColumn
            gap="sm"
            style={styles.footerContent}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </ContentColumn>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { minHeight: 60, paddingVertical: SPACING.xs, marginRight: -SPACING.md },
  headerWithBack: { marginLeft: -SPACING.md },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  bodyWithoutHeader: { paddingTop: SPACING.md },
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  footerContent: { paddingVertical: SPACING.md },
}));
