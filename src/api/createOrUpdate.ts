import { hasErrorStatus } from './errors';

/**
 * Creates a record under a form's own `id`. A 409 means that an earlier submit of that form was
 * committed although its response was lost, so the record is updated to the newer `fields`.
 */
export async function createOrUpdate<Fields, Result>(
  create: (body: NoInfer<Fields> & { id: string }) => Promise<Result>,
  update: (id: string, body: NoInfer<Fields>) => Promise<Result>,
  id: string,
  fields: Fields,
): Promise<Result> {
  try {
    return await create({ ...fields, id });
  } catch (error) {
    if (hasErrorStatus(error, 409)) {
      return update(id, fields);
    }
    throw error;
  }
}
