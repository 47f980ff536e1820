export function PlanBuilderScreen(): null {
  return null;
}
