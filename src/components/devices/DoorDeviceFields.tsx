import { useFormikContext } from 'formik';

import type { DirectionMode, Driver } from '@/api/schema.gen';
import { Banner, IconBadge, SelectField, TextField, type Option } from '@/components/shared';

import { DeviceLoginField } from './DeviceLoginField';
import { DRIVERS } from './drivers';
import { StandaloneNotice } from './StandaloneNotice';

const DRIVER_OPTIONS: Option<Driver>[] = Object.entries(DRIVERS).map(([value, driver]) => ({
  value: value as Driver,
  label: driver.label,
  description: driver.description,
  leading: <IconBadge icon={driver.icon} />,
}));

const DIRECTION_OPTIONS: Option<DirectionMode>[] = [
  {
    value: 'reported',
    label: 'As the device reports',
    description: 'It has a reader on each side, or people press its in and out keys.',
  },
  { value: 'in', label: 'Always in', description: 'It is only used to enter.' },
  { value: 'out', label: 'Always out', description: 'It is only used to leave.' },
  {
    value: 'alternate',
    label: 'Alternate',
    description: "One reader for both. Each day's punches go in, out, in.",
  },
];

interface DoorDeviceFieldsProps {
  /** The door as last saved; absent for a new one. */
  savedDoor?: { id: string; driver?: Driver };
}

/** The `driver`, `readerId`, `deviceAddress` and `directionMode` fields of the door form. */
export function DoorDeviceFields({ savedDoor }: DoorDeviceFieldsProps) {
  const { values, setFieldValue } = useFormikContext<{ driver: Driver }>();
  const { driver } = values;
  const { isStandalone, readerIdField, addressHint } = DRIVERS[driver];
  const isDriverSaved = savedDoor?.driver === driver;

  const resetDirection = (nextDriver: Driver | null) => {
    if (nextDriver === driver) return;
    // Most people never press a ZKTeco terminal's in and out keys, so every punch would be an in.
    void setFieldValue(
      'directionMode',
      nextDriver === 'zktecoAdms' ? 'alternate' : 'reported',
      false,
    );
  };

  return (
    <>
      <SelectField
        name="driver"
        label="Device type"
        options={DRIVER_OPTIONS}
        onChange={resetDirection}
      />
      {isStandalone && <StandaloneNotice />}
      {driver === 'uhppote' && !isDriverSaved && (
        <Banner
          title="Saving erases the controller's stored cards"
          message="Lintel takes over all of its doors. While the site's gateway is off, no card opens them."
        />
      )}
      <TextField name="readerId" kind="code" maxLength={64} {...readerIdField} />
      {addressHint && (
        <TextField
          name="deviceAddress"
          label="IP address"
          kind="code"
          keyboardType="numbers-and-punctuation"
          maxLength={64}
          placeholder="192.168.1.20"
          hint={addressHint}
        />
      )}
      {driver === 'hikvisionIsapi' &&
        (savedDoor && isDriverSaved ? (
          <DeviceLoginField doorId={savedDoor.id} />
        ) : (
          <Banner
            tone="neutral"
            icon="key-outline"
            message="After saving, open this door again to add the terminal's user name and password."
          />
        ))}
      <SelectField name="directionMode" label="Direction" options={DIRECTION_OPTIONS} />
    </>
  );
}
