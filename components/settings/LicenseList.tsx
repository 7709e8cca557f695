import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog, dialogStyles } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import licenses from '@/constants/licenses.json';
import { ListCard } from './ListCard';

type LicensedWork = (typeof licenses.works)[number];

/** Lists constants/licenses.json, which dev/licenses/generate.mjs writes. */
export function LicenseList(): ReactNode {
  const [openWork, setOpenWork] = useState<LicensedWork | null>(null);
  const closeDialog = (): void => setOpenWork(null);
  return (
    <>
      <ListCard
        data={licenses.works}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow title={item.name} subtitle={item.license} onPress={() => setOpenWork(item)} />
        )}
      />
      {openWork && (
        <Dialog
          title={openWork.name}
          onClose={closeDialog}
          footer={
            <Button label="Close" variant="secondary" onPress={closeDialog} style={dialogStyles.button} />
          }
        >
          {/* Focusable, so that a hardware keyboard can scroll the text. */}
          <View tabIndex={0}>
            <AppText variant="caption" color="secondaryText" selectable>
              {licenses.texts[openWork.textIndex]}
            </AppText>
          </View>
        </Dialog>
      )}
    </>
  );
}
