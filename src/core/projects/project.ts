export interface Project {
  id: string;
  name: string;
  site: string | null;
  customer: string | null;
  defaultPortSetId: string | null;
  createdAt: number;
  updatedAt: number;
}
