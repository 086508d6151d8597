import type { PermissionStatus } from '../../src/domain/permission';

/** `grant` and `deny` are the user's answer to a prompt that has not been shown yet. */
export const PERMISSION_SCENARIOS = ['grant', 'deny', 'granted', 'denied'] as const;
export type PermissionScenario = (typeof PERMISSION_SCENARIOS)[number];

export class FakePermission {
    status: PermissionStatus;
    promptCount = 0;

    constructor(private readonly scenario: PermissionScenario) {
        this.status = scenario === 'grant' || scenario === 'deny' ? 'requestable' : scenario;
    }

    request(): PermissionStatus {
        if (this.status === 'requestable') {
            this.promptCount += 1;
            this.status = this.scenario === 'grant' ? 'granted' : 'denied';
        }
        return this.status;
    }
}
