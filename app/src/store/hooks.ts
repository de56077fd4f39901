import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";
import type { AppState, AppStore, Vaults } from "./createStore";

export type Thunk<Result = void> = ThunkAction<Result, AppState, Vaults, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppStore["dispatch"]>();
export const useAppSelector = useSelector.withTypes<AppState>();
