import { StyleSheet } from "react-native";

/** Tighter than other cards, so that a small phone shows the result and the fields together. */
export const FORM_CARD = StyleSheet.create({ card: { paddingVertical: 10, gap: 6 } }).card;
