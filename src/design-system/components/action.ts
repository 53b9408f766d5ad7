/** A labelled button that a component renders for its caller. */
export interface Action {
  label: string;
  onPress: () => void;
}
