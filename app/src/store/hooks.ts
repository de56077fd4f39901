import { useDispatch, useSelector } from "react-redux";
import type { AppState } from "./rootReducer";
import type { AppDispatch } from "./types";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
