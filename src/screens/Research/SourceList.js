import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Globe from 'lucide-react-native/icons/globe';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { listWebSources } from '../../domain/research';
import { useOpenUrl } from '../../hooks/useOpenUrl';

export function SourceList({ sources }) {
  const openUrl = useOpenUrl();

  return (
    <>
      <Text role="heading" variant="label" color="textMuted" style={styles.heading}>
        Sources
      </Text>
      <RowGroup>
        {listWebSources(sources).map(({ title, url, host }, index) => (
          <Row
            key={index}
            role="link"
            icon={Globe}
            label={title}
            labelColor="accent"
            detail={host}
            accessory={<Icon icon={ArrowUpRight} color="control" size={18} />}
            onPress={() => openUrl(url)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 4, paddingLeft: 2, marginBottom: -4 },
});
