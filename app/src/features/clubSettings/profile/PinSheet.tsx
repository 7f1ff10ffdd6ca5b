import {
  type Coordinates,
  formatCoordinates,
  parseCoordinates,
} from '@padel/core/domain/coordinates.ts';
import { isSameJson } from '@padel/core/domain/edits.ts';
import { getDistance } from 'geolib';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../../api/account';
import { useEditForm } from '../../../api/useEditForm';
import { Notice } from '../../../ui/feedback/Notice';
import { TextField } from '../../../ui/fields/TextField';
import { MapView } from '../../../ui/MapView';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import type { SettingsSheetProps } from '../useClubSettings';

/** A pin farther from its city's center probably has its latitude and longitude swapped. */
const CITY_RADIUS_METERS = 50_000;

export function PinSheet({ club, onClose }: SettingsSheetProps) {
  const { t } = useTranslation();
  const city = useConfig().data?.cities.find(({ id }) => id === club.cityId);
  const { latitude, longitude } = club;
  const form = useEditForm(
    'PATCH /clubs/:clubId/settings',
    { pin: club.isPinPlaced ? { latitude, longitude } : undefined },
    { onSuccess: onClose },
  );
  // Follows typed coordinates only, so that a press does not reset the user's pan and zoom.
  const [center, setCenter] = useState<Coordinates>(club);
  const [typedText, setTypedText] = useState('');
  const { value: pin, onChange: changePin, error } = form.bindField('pin');
  const isTyped = !pin || isSameJson(pin, parseCoordinates(typedText));

  function changeText(text: string) {
    setTypedText(text);
    changePin(parseCoordinates(text));
    setCenter(parseCoordinates(text) ?? center);
  }
  return (
    <FormSheet
      title={t('clubSettings.pin.title')}
      form={form}
      disabledReason={pin ? undefined : t('clubSettings.pin.missing')}
      onSubmit={() => form.saveChanges({ params: { clubId: club.id } })}
      onClose={onClose}
    >
      <TextField
        label={t('clubSettings.pin.coordinates')}
        hint={t('clubSettings.pin.hint')}
        error={error}
        value={isTyped ? typedText : formatCoordinates(pin)}
        onChange={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
      {pin && city && getDistance(pin, city) > CITY_RADIUS_METERS && (
        <Notice tone="warning" message={t('clubSettings.pin.farFromCity')} />
      )}
      <MapView
        height={320}
        center={center}
        zoom={club.isPinPlaced ? 15 : 12}
        markers={pin ? [{ ...pin, id: club.id, label: club.name }] : []}
        onMapPress={(coordinates) => changePin(parseCoordinates(formatCoordinates(coordinates)))}
      />
    </FormSheet>
  );
}
