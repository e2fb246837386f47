import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "auth",
  "me",
  "basemap",
  "health",
  "media",
  "sos",
  "positions",
  "events",
  "competitors",
] as const;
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
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.body,
          params: {
            kind: queryArg.kind,
          },
        }),
        invalidatesTags: ["media"],
      }),
      getMediaFile: build.query<GetMediaFileApiResponse, GetMediaFileApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.mediaId))}/${encodeURIComponent(String(queryArg.fileName))}`,
        }),
        providesTags: ["media"],
      }),
      reportSos: build.mutation<ReportSosApiResponse, ReportSosApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/sos/${encodeURIComponent(String(queryArg.clientId))}`,
          method: "PUT",
          body: queryArg.sosReport,
        }),
        invalidatesTags: ["sos"],
      }),
      listActiveSosAlerts: build.query<
        ListActiveSosAlertsApiResponse,
        ListActiveSosAlertsApiArg
      >({
        query: () => ({ url: `/sos` }),
        providesTags: ["sos"],
      }),
      listEventSosAlerts: build.query<
        ListEventSosAlertsApiResponse,
        ListEventSosAlertsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/sos`,
        }),
        providesTags: ["sos"],
      }),
      getSosAlert: build.query<GetSosAlertApiResponse, GetSosAlertApiArg>({
        query: (queryArg) => ({
          url: `/sos/${encodeURIComponent(String(queryArg.alertId))}`,
        }),
        providesTags: ["sos"],
      }),
      acknowledgeSosAlert: build.mutation<
        AcknowledgeSosAlertApiResponse,
        AcknowledgeSosAlertApiArg
      >({
        query: (queryArg) => ({
          url: `/sos/${encodeURIComponent(String(queryArg.alertId))}/acknowledge`,
          method: "POST",
        }),
        invalidatesTags: ["sos"],
      }),
      closeSosAlert: build.mutation<
        CloseSosAlertApiResponse,
        CloseSosAlertApiArg
      >({
        query: (queryArg) => ({
          url: `/sos/${encodeURIComponent(String(queryArg.alertId))}/close`,
          method: "POST",
        }),
        invalidatesTags: ["sos"],
      }),
      uploadFixes: build.mutation<UploadFixesApiResponse, UploadFixesApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/fixes`,
          method: "POST",
          body: queryArg.fixBatch,
        }),
        invalidatesTags: ["positions"],
      }),
      listPositions: build.query<ListPositionsApiResponse, ListPositionsApiArg>(
        {
          query: (queryArg) => ({
            url: `/events/${encodeURIComponent(String(queryArg.eventId))}/positions`,
          }),
          providesTags: ["positions"],
        },
      ),
      getTrail: build.query<GetTrailApiResponse, GetTrailApiArg>({
        query: (queryArg) => ({
          url: `/competitors/${encodeURIComponent(String(queryArg.competitorId))}/trail`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["positions"],
      }),
      listMyRaces: build.query<ListMyRacesApiResponse, ListMyRacesApiArg>({
        query: () => ({ url: `/me/races` }),
        providesTags: ["events", "competitors"],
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
export type UploadMediaApiResponse =
  /** status 201 Successful Response */ MediaRead;
export type UploadMediaApiArg = {
  kind?: MediaKind | null;
  body: {
    file: Blob;
  };
};
export type GetMediaFileApiResponse = unknown;
export type GetMediaFileApiArg = {
  mediaId: string;
  fileName: PublicFile;
};
export type ReportSosApiResponse =
  /** status 200 Successful Response */ SosReceipt;
export type ReportSosApiArg = {
  eventId: string;
  clientId: string;
  sosReport: SosReport;
};
export type ListActiveSosAlertsApiResponse =
  /** status 200 Successful Response */ SosAlertRead[];
export type ListActiveSosAlertsApiArg = void;
export type ListEventSosAlertsApiResponse =
  /** status 200 Successful Response */ SosAlertRead[];
export type ListEventSosAlertsApiArg = {
  eventId: string;
};
export type GetSosAlertApiResponse =
  /** status 200 Successful Response */ SosAlertRead;
export type GetSosAlertApiArg = {
  alertId: string;
};
export type AcknowledgeSosAlertApiResponse =
  /** status 200 Successful Response */ SosReceipt;
export type AcknowledgeSosAlertApiArg = {
  alertId: string;
};
export type CloseSosAlertApiResponse =
  /** status 200 Successful Response */ SosReceipt;
export type CloseSosAlertApiArg = {
  alertId: string;
};
export type UploadFixesApiResponse =
  /** status 200 Successful Response */ FixAcknowledgement;
export type UploadFixesApiArg = {
  eventId: string;
  fixBatch: FixBatch;
};
export type ListPositionsApiResponse =
  /** status 200 Successful Response */ PositionFix[];
export type ListPositionsApiArg = {
  eventId: string;
};
export type GetTrailApiResponse =
  /** status 200 Successful Response */ TrailFix[];
export type GetTrailApiArg = {
  competitorId: string;
  from?: string | null;
  to?: string | null;
  limit?: number;
};
export type ListMyRacesApiResponse =
  /** status 200 Successful Response */ Race[];
export type ListMyRacesApiArg = void;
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
export type MediaKind = "image" | "gpx" | "pdf";
export type MediaRead = {
  id: string;
  kind: MediaKind;
  contentType: string;
  sizeBytes: number;
  width: number | null;
  height: number | null;
  url: string | null;
  thumbUrl: string | null;
};
export type PublicFile = "thumbnail.jpg" | "image.jpg" | "document.pdf";
export type SosStatus = "open" | "acknowledged" | "closed" | "cancelled";
export type SosReceipt = {
  status: SosStatus;
};
export type SosKind = "medical" | "mechanical" | "unspecified";
export type SosPosition = {
  lat: number;
  lng: number;
  accuracyM?: number | null;
  recordedAt: string;
};
export type SosReport = {
  kind: SosKind;
  raisedAt?: string | null;
  position?: SosPosition | null;
  isCancelled?: boolean;
};
export type NearbyVehicle = {
  competitorId: string;
  raceNumber: number;
  name: string;
  categoryColour: string;
  distanceM: number;
  recordedAt: string;
};
export type MedicalDetails = {
  bloodType: string;
  emergencyName: string;
  emergencyPhone: string;
};
export type SosAlertRead = {
  id: string;
  eventId: string;
  eventName: string;
  timeZone: string;
  competitorId: string;
  raceNumber: number;
  name: string;
  vehicle: string;
  categoryColour: string;
  kind: SosKind;
  status: SosStatus;
  raisedAt: string;
  receivedAt: string;
  acknowledgedAt: string | null;
  endedAt: string | null;
  position: SosPosition | null;
  nearestVehicles: NearbyVehicle[];
  medical: MedicalDetails | null;
};
export type RefusalReason =
  "malformed" | "inaccurate" | "in_future" | "event_not_live";
export type RefusedFix = {
  index: number;
  recordedAt: string | null;
  reason: RefusalReason;
};
export type FixAcknowledgement = {
  lastAcceptedAt: string | null;
  refused: RefusedFix[];
  isEventLive: boolean;
};
export type FixInput = {
  lat: number;
  lng: number;
  recordedAt: string;
  accuracyM?: number | null;
  speedKmh?: number | null;
  heading?: number | null;
};
export type FixBatch = {
  fixes: (FixInput | null)[];
  batteryPercent?: number | null;
};
export type PositionFix = {
  lat: number;
  lng: number;
  speedKmh: number | null;
  heading: number | null;
  recordedAt: string;
  accuracyM: number;
  competitorId: string;
  eventId: string;
  reportingIntervalS: number | null;
};
export type TrailFix = {
  lat: number;
  lng: number;
  speedKmh: number | null;
  heading: number | null;
  recordedAt: string;
  accuracyM: number;
};
export type EventStatus = "draft" | "upcoming" | "live" | "finished";
export type Race = {
  eventId: string;
  eventName: string;
  eventStatus: EventStatus;
  startDate: string;
  endDate: string;
  emergencyPhone: string | null;
  competitorId: string;
  raceNumber: number;
  competitorName: string;
  categoryId: string;
  categoryName: string;
  categoryColour: string;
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
  useUploadMediaMutation,
  useGetMediaFileQuery,
  useLazyGetMediaFileQuery,
  useReportSosMutation,
  useListActiveSosAlertsQuery,
  useLazyListActiveSosAlertsQuery,
  useListEventSosAlertsQuery,
  useLazyListEventSosAlertsQuery,
  useGetSosAlertQuery,
  useLazyGetSosAlertQuery,
  useAcknowledgeSosAlertMutation,
  useCloseSosAlertMutation,
  useUploadFixesMutation,
  useListPositionsQuery,
  useLazyListPositionsQuery,
  useGetTrailQuery,
  useLazyGetTrailQuery,
  useListMyRacesQuery,
  useLazyListMyRacesQuery,
} = injectedRtkApi;
