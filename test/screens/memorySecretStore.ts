import { createDocumentStore } from "./memoryDocumentStore";

const store = createDocumentStore();

export const readSecret = jest.fn(store.getItem);
export const writeSecret = store.setItem;
export const removeSecret = store.removeItem;
