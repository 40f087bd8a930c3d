import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { MessagePage } from '../../components/MessagePage';
import { FullScreenFrame } from './FullScreenFrame';

export function UpdateRequiredScreen(): ReactElement {
  return (
    <FullScreenFrame>
      <MessagePage
        illustration={
          <IconTile icon="arrow-up-circle-outline" tone="accent" size={88} />
        }
        title="Update Asfound"
        message="Your inspections were saved by a newer version. Update the app to open them. Don't uninstall it: that would delete your photos."
      />
    </FullScreenFrame>
  );
}
