import { Type } from '@sinclair/typebox';

// Each route's `schema.response` is built from this folder. A schema with a `title` is listed once in the OpenAPI file.

export const Nullable = (schema) => Type.Union([schema, Type.Null()]);
export const Enum = (values, options) => Type.Unsafe({ enum: values, ...options });

export const Id = Type.String();
export const Instant = Type.String({ format: 'date-time' });
export const Day = Type.String({ format: 'date' });
export const Cursor = Nullable(Type.String());
export const coordinates = { lat: Type.Number(), lng: Type.Number() };

export const ErrorReply = Type.Object(
  {
    error: Type.Object({
      code: Type.String(),
      message: Type.String(),
      fields: Type.Optional(Type.Record(Type.String(), Type.String())),
    }),
  },
  { title: 'Error' },
);

export const Health = Type.Object({ status: Enum(['ok']) });

export const NoContent = Type.Null();

/** A download of one of these media types. */
export const Binary = (...mediaTypes) => ({
  content: Object.fromEntries(mediaTypes.map((type) => [type, { schema: {} }])),
});
