import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit";
import { useDispatch, useSelector, useStore } from "react-redux";
import type { AppState, AppStore, Vaults } from "./createStore";

export type Thunk<Result = void> = ThunkAction<Result, AppState, Vaults, UnknownAction>;
export type Select<Value> = (state: AppState) => Value;

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppStore["dispatch"]>();
export const useAppSelector = useSelector.withTypes<AppState>();
