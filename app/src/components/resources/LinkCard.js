import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { mediaKeyOf } from '../../../../core/media.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/layout/Card.js';
import IconButton from '../../ui/IconButton.js';
import { EllipsisIcon, GlobeIcon } from '../../ui/icons.js';
import Row from '../../ui/layout/Row.js';
import { radius, spacing } from '../../ui/theme.js';
import { themed, useTheme } from '../../ui/useTheme.js';
import { openLink } from '../../ui/sharing/openLink.js';
import Touchable from '../../ui/Touchable.js';
import MediaImage from '../photos/MediaImage.js';
import LinkSummary from './LinkSummary.js';

const PICTURE_SIZE = 64;

function LinkCard({ link, onOptions }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { url, title, domain, imageUrl } = link;
  return (
    <Card role="article" style={styles.card}>
      <Row gap={0} style={styles.top}>
        <Touchable role="link" style={styles.page} onPress={() => openLink(url)}>
          <View aria-hidden style={styles.picture}>
            <MediaImage
              key={imageUrl}
              photoKey={mediaKeyOf(imageUrl)}
              size="thumbnail"
              placeholder={<GlobeIcon size={26} strokeWidth={1.5} color={colors.outline} />}
            />
          </View>
          <View style={styles.words}>
            <AppText bold numberOfLines={3}>
              {title}
            </AppText>
            <AppText variant="meta" tone="muted" numberOfLines={1}>
              {/* Without a title of its own, only its address tells a link from its neighbours. */}
              {title === domain ? url.replace(/^https?:\/\/(www\.)?/, '') : domain}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon={EllipsisIcon}
          label={`Options for ${title}`}
          color={colors.muted}
          style={styles.options}
          onPress={() => onOptions(link)}
        />
      </Row>
      <LinkSummary link={link} />
    </Card>
  );
}

export default memo(LinkCard);

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    top: { alignItems: 'flex-start' },
    page: { flex: 1, flexDirection: 'row', gap: spacing.md },
    picture: {
      width: PICTURE_SIZE,
      height: PICTURE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.card,
      backgroundColor: colors.field,
    },
    words: { flex: 1, justifyContent: 'center', gap: 2 },
    options: { marginTop: -spacing.gap, marginRight: -spacing.gap },
  }),
);
