import { StyleSheet } from 'react-native';
import { API_URL } from '../../config/environment';
import Button from '../../ui/Button.js';
import Row from '../../ui/layout/Row.js';
import { openLink } from '../../ui/sharing/openLink.js';

const PAGES = { Privacy: '/privacy', Terms: '/terms' };

export default function PolicyLinks() {
  return (
    <Row wrap style={styles.row}>
      {Object.entries(PAGES).map(([title, path]) => (
        <Button
          key={path}
          role="link"
          title={title}
          variant="plain"
          small
          onPress={() => openLink(API_URL + path)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
