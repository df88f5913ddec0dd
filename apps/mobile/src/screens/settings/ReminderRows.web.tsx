import type { ReactElement } from 'react';
import { Row } from '../../ui/Rows';

export function ReminderRows(): ReactElement {
  return (
    <Row
      label="In a browser"
      tone="soft"
      detail="The bell rings while this tab is open and the device is awake. Only the phone app can ring when locked, or give a daily reminder."
    />
  );
}
