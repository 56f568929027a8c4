import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import Card from '../components/Card';
import Divider from '../components/Divider';
import Header from '../components/Header';
import Screen from '../components/Screen';
import { useListPadding } from '../components/useListPadding';
import LicenseRow from '../licenses/LicenseRow';
import licenseData from '../licenses/licenses.json';
import type { ScreenProps } from '../navigation/routes';

const { components, paragraphs } = licenseData;

export default function LicensesScreen({
  navigation,
}: ScreenProps<'Licenses'>) {
  const listPadding = useListPadding();
  // Kept outside the rows, which the list recycles.
  const [expandedNames, setExpandedNames] = useState<string[]>([]);

  function toggleComponent(name: string) {
    setExpandedNames(names =>
      names.includes(name)
        ? names.filter(other => other !== name)
        : [...names, name],
    );
  }

  return (
    <Screen>
      <Header
        title="Open-source licences"
        subtitle={`${components.length} libraries and fonts`}
        onBack={() => navigation.goBack()}
      />
      <FlashList
        data={components}
        extraData={expandedNames}
        keyExtractor={component => component.name}
        contentContainerStyle={listPadding}
        renderItem={({ item, index }) => (
          <Card isFirst={index === 0} isLast={index === components.length - 1}>
            {index > 0 && <Divider />}
            <LicenseRow
              name={item.name}
              license={item.license}
              paragraphs={item.paragraphIndexes.flatMap(
                paragraphIndex => paragraphs[paragraphIndex] ?? [],
              )}
              isExpanded={expandedNames.includes(item.name)}
              onToggle={() => toggleComponent(item.name)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
