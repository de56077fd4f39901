import type { EnhancedStore, ThunkAction, ThunkDispatch, UnknownAction, UnsubscribeListener } from "@reduxjs/toolkit";
import type { Vaults } from "./persistence/vault";
import type { AppState } from "./rootReducer";

type ListenerDispatch = (action: { type: "listenerMiddleware/add" }) => UnsubscribeListener;

export type AppDispatch = ListenerDispatch & ThunkDispatch<AppState, Vaults, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & EnhancedStore<AppState>;
export type Thunk<Result = void> = ThunkAction<Result, AppState, Vaults, UnknownAction>;
export type Select<Value> = (state: AppState) => Value;
