import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import LIBRARY_LICENSES from '../../assets/licenses.json';
import { AppText } from '../components/AppText';
import { Divider } from '../components/Divider';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Page } from '../components/Page';
import { FOOD_SOURCES } from '../foods/foodSources';
import { GUTTER, SPACING } from '../theme/tokens';

const LICENSES = [...FOOD_SOURCES, ...LIBRARY_LICENSES];

export function LicensesScreen() {
  const [expandedName, setExpandedName] = useState<string | null>(null);
  return (
    <Page title="Licences">
      {LICENSES.map(({ name, licenseName, licenseNotice }) => {
        const isExpanded = name === expandedName;
        return (
          <Fragment key={name}>
            <ListRow
              title={name}
              subtitle={licenseName}
              value={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />}
              onPress={() => setExpandedName(isExpanded ? null : name)}
            />
            {isExpanded && (
              <AppText selectable variant="label" color="textMuted" style={styles.notice}>
                {licenseNotice}
              </AppText>
            )}
            <Divider />
          </Fragment>
        );
      })}
    </Page>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg } });
