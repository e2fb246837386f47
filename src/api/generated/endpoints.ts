import { baseApi as api } from "../baseApi";
export const addTagTypes = ["auth", "me", "basemap", "health"] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/request`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.codeVerification,
        }),
        invalidatesTags: ["auth"],
      }),
      refreshSession: build.mutation<
        RefreshSessionApiResponse,
        RefreshSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.refreshRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: (queryArg) => ({
          url: `/auth/sign-out`,
          method: "POST",
          body: queryArg.refreshRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["me"],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.userUpdate,
        }),
        invalidatesTags: ["me"],
      }),
      getBasemap: build.query<GetBasemapApiResponse, GetBasemapApiArg>({
        query: () => ({ url: `/basemap` }),
        providesTags: ["basemap"],
      }),
      getBasemapTile: build.query<
        GetBasemapTileApiResponse,
        GetBasemapTileApiArg
      >({
        query: (queryArg) => ({
          url: `/basemap/tiles/${encodeURIComponent(String(queryArg.z))}/${encodeURIComponent(String(queryArg.x))}/${encodeURIComponent(String(queryArg.y))}`,
        }),
        providesTags: ["basemap"],
      }),
      checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      checkReadiness: build.query<
        CheckReadinessApiResponse,
        CheckReadinessApiArg
      >({
        query: () => ({ url: `/ready` }),
        providesTags: ["health"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse =
  /** status 200 Successful Response */ SessionRead;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type RefreshSessionApiResponse =
  /** status 200 Successful Response */ SessionRead;
export type RefreshSessionApiArg = {
  refreshRequest: RefreshRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  refreshRequest: RefreshRequest;
};
export type GetMeApiResponse = /** status 200 Successful Response */ UserRead;
export type GetMeApiArg = void;
export type UpdateMeApiResponse =
  /** status 200 Successful Response */ UserRead;
export type UpdateMeApiArg = {
  userUpdate: UserUpdate;
};
export type GetBasemapApiResponse =
  /** status 200 Successful Response */ BasemapReadRead;
export type GetBasemapApiArg = void;
export type GetBasemapTileApiResponse =
  /** status 200 Successful Response */ Blob;
export type GetBasemapTileApiArg = {
  z: number;
  x: number;
  y: number;
};
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type CheckReadinessApiResponse = unknown;
export type CheckReadinessApiArg = void;
export type ErrorResponse = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
  details?: {
    [key: string]: unknown;
  } | null;
};
export type CodeRequest = {
  email: string;
};
export type Role = "spectator" | "participant" | "press" | "organizer";
export type UserRead = {
  id: string;
  email: string;
  displayName: string;
  role: Role;
  pressApproved: boolean;
  deletionRequestedAt: string | null;
};
export type SessionRead = {
  accessToken: string;
  refreshToken: string;
  user: UserRead;
};
export type CodeVerification = {
  email: string;
  code: string;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type UserUpdate = {
  displayName: string;
};
export type BasemapSource = {
  minZoom: number;
  maxZoom: number;
  /** The side of every served tile, in pixels. */
  tileSize: number;
  attribution: string;
  /** Changes whenever the tiles may have changed. */
  version: string;
};
export type BasemapSourceRead = {
  minZoom: number;
  maxZoom: number;
  /** The side of every served tile, in pixels. */
  tileSize: number;
  attribution: string;
  /** Changes whenever the tiles may have changed. */
  version: string;
  /** The tile URL, relative to the API. */
  pathTemplate: string;
};
export type BasemapRead = {
  /** Null when the server has no basemap. */
  source: BasemapSource | null;
};
export type BasemapReadRead = {
  /** Null when the server has no basemap. */
  source: BasemapSourceRead | null;
};
export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRefreshSessionMutation,
  useSignOutMutation,
  useGetMeQuery,
  useLazyGetMeQuery,
  useUpdateMeMutation,
  useGetBasemapQuery,
  useLazyGetBasemapQuery,
  useGetBasemapTileQuery,
  useLazyGetBasemapTileQuery,
  useCheckHealthQuery,
  useLazyCheckHealthQuery,
  useCheckReadinessQuery,
  useLazyCheckReadinessQuery,
} = injectedRtkApi;
