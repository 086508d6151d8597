import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

type RenderErrorBoundaryProps = PropsWithChildren<{ onError(error: unknown): void }>;

interface RenderErrorBoundaryState {
    hasError: boolean;
}

/** Shows the recovery screen after a render error. Recovery mounts `children` again. */
export class RenderErrorBoundary extends Component<
    RenderErrorBoundaryProps,
    RenderErrorBoundaryState
> {
    override state: RenderErrorBoundaryState = { hasError: false };

    static getDerivedStateFromError(): RenderErrorBoundaryState {
        return { hasError: true };
    }

    override componentDidCatch(error: unknown): void {
        this.props.onError(error);
    }

    override render(): ReactNode {
        if (this.state.hasError) {
            return <RecoveryScreen onRecover={() => this.setState({ hasError: false })} />;
        }
        return this.props.children;
    }
}
