import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog, dialogStyles } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { getLicenseText, LICENSED_WORKS, type LicensedWork } from '@/lib/licenses';
import { ListCard } from './ListCard';

export function LicenseList(): ReactNode {
  const [openWork, setOpenWork] = useState<LicensedWork | null>(null);
  const closeDialog = (): void => setOpenWork(null);
  return (
    <>
      <ListCard
        data={LICENSED_WORKS}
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
              {getLicenseText(openWork)}
            </AppText>
          </View>
        </Dialog>
      )}
    </>
  );
}
