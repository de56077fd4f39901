import { createSlice } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import { newId } from "@/modules/platform/ids";
import type { StoredFormat } from "@/store/persistence/storedFormat";

const schema = z.object({ installId: z.uuid() });
type DeviceState = z.infer<typeof schema>;

export const deviceFormat: StoredFormat<DeviceState> = { key: "device", schema, migrations: [] };

export const deviceSlice = createSlice({
	name: "device",
	initialState: (): DeviceState => ({ installId: newId() }),
	reducers: {},
});
