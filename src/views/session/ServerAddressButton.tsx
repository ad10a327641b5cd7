import { useState } from 'react';
import { FormTextField } from '../../components/FormTextField';
import { useSession } from '../../context/SessionProvider';
import { useTranslation } from '../../i18n';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useServerAddressViewModel } from '../../viewmodels/session/useServerAddressViewModel';

export function ServerAddressButton() {
  const { t } = useTranslation();
  const [, host] = useSession().serverUrl.split('://');
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);

  return (
    <>
      <Button
        variant="text"
        icon="server"
        label={t('session.server.button', { host })}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        visible={isEditing}
        title={t('session.server.title')}
        onClose={closeSheet}
      >
        <ServerAddressForm onSaved={closeSheet} />
      </Sheet>
    </>
  );
}

function ServerAddressForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const { control, save } = useServerAddressViewModel(onSaved);

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label={t('session.server.label')}
        hint={t('session.server.hint')}
        icon="server"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} />
    </>
  );
}
