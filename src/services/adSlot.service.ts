export interface AdSlot {
    load(): Promise<null>;
}
