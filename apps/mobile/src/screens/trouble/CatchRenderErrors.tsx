import { Component, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Explanation } from './Explanation';

/** The sitting and the draft live in core, outside React, so drawing the screens afresh loses nothing. */
export class CatchRenderErrors extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Explanation
        title="This screen could not be shown"
        message="Your words are saved, including any you had not sent."
      >
        <Button label="Try again" onPress={() => this.setState({ failed: false })} />
      </Explanation>
    );
  }
}
