import { vars } from 'nativewind';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { roles, type Colors } from './tokens';

type Scheme = keyof typeof roles;

export const SchemeContext = createContext<Scheme>('light');

function asVariables(colors: Colors): ReturnType<typeof vars> {
  return vars(Object.fromEntries(Object.entries(colors).map(([role, hex]) => [`--${role}`, hex])));
}

const VARIABLES = { light: asVariables(roles.light), dark: asVariables(roles.dark) };

/** The present colours, for props that take no class name. */
export function useColors(): Colors {
  return roles[use(SchemeContext)];
}

/** Gives the colour classes below it their values. The app needs one, and so does each modal. */
export function ColorScope({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-1" style={VARIABLES[use(SchemeContext)]}>
      {children}
    </View>
  );
}
