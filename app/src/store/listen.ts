import { addListener } from "@reduxjs/toolkit";
import type { AppState } from "./rootReducer";
import type { AppDispatch } from "./types";

export const listen = addListener.withTypes<AppState, AppDispatch>();
